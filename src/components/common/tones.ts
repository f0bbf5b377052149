import type { ColorName } from '../../styles/colors';
import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONES: Record<Tone, { text: ColorName; fill: ColorName; icon: IconName }> = {
  info: { text: 'secondary', fill: 'primaryContainer', icon: 'information-outline' },
  success: { text: 'success', fill: 'successContainer', icon: 'check-circle-outline' },
  warning: { text: 'warning', fill: 'warningContainer', icon: 'alert-outline' },
  danger: { text: 'danger', fill: 'dangerContainer', icon: 'alert-circle-outline' },
  neutral: { text: 'textMuted', fill: 'divider', icon: 'information-outline' },
};
