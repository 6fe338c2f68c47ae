export interface DialogButton<Value extends string = string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string = string> {
  title: string;
  message: string;
  /** At most two: an Android alert has three buttons including the dismiss button. */
  buttons: DialogButton<Value>[];
  dismissLabel: string;
}

export interface Dialogs {
  /** Resolves to the `value` of the pressed button, or to null if the dialog is dismissed. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}
