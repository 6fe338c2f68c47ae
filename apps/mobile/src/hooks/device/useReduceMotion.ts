import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** The system's Reduce Motion setting when the component mounts. True until it is known. */
export function useReduceMotion(): boolean {
  return (
    useQuery({
      queryKey: ['reduceMotion'],
      queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
      gcTime: 0,
    }).data ?? true
  );
}
