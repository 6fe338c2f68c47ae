import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDependencies } from './useDependencies';

export interface EditorGuard {
  /** Runs `submitForm` unless a submission is running or has completed, so that a double tap saves once. */
  submitOnce: (submitForm: () => Promise<void>) => void;
  /** Call it after a successful save and before navigating, so that leaving does not ask for confirmation. */
  markSaved: () => void;
}

/** Asks before a changed editor closes through its Cancel button, a gesture or Android's back button. */
export function useEditorGuard(isDirty: boolean): EditorGuard {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  const phaseRef = useRef<'editing' | 'submitting' | 'saved'>('editing');

  async function confirmDiscard(): Promise<boolean> {
    const choice = await dialogs.showDialog({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      buttons: [{ value: 'discard', label: 'Discard', isDestructive: true }],
      dismissLabel: 'Keep editing',
    });
    return choice === 'discard';
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (phaseRef.current === 'saved') navigation.dispatch(data.action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function finishSubmission(): void {
    if (phaseRef.current === 'submitting') phaseRef.current = 'editing';
  }

  return {
    submitOnce(submitForm) {
      if (phaseRef.current !== 'editing') return;
      phaseRef.current = 'submitting';
      // A rejected mutation has already shown its error message.
      submitForm().then(finishSubmission, finishSubmission);
    },
    markSaved() {
      phaseRef.current = 'saved';
    },
  };
}
