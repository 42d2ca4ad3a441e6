import type { CodegenTypes } from 'react-native';
import type { Unsubscribe } from '../../services/types';

export function subscribeToEvent<Payload>(
  emitter: CodegenTypes.EventEmitter<Payload>,
  listener: (payload: Payload) => void,
): Unsubscribe {
  const subscription = emitter(listener);
  return () => subscription.remove();
}
