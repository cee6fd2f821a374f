import type { ViewInstance } from 'react-native';

/** Moves the focus of VoiceOver or TalkBack to `view`. */
export type FocusScreenReader = (view: ViewInstance) => void;
