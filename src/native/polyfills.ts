// Defines crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

// React Native defines this global but declares no type for its constructor.
declare const Event: new (type: string) => object;

/** partysocket copies each incoming message with `new MessageEvent(type, event)`. */
class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, init?: { data?: unknown }) {
    super(type);
    this.data = init?.data;
  }
}

Object.assign(globalThis, { MessageEvent });
