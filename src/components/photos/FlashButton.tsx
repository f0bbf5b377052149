import type { ReactElement } from 'react';
import type { FlashMode } from '../../services/photos';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const FLASH_ICONS: Record<FlashMode, IconName> = {
  off: 'flash-off',
  auto: 'flash-auto',
  on: 'flash',
};

interface FlashButtonProps {
  flashMode: FlashMode;
  onPress(): void;
}

export function FlashButton({ flashMode, onPress }: FlashButtonProps): ReactElement {
  return (
    <IconButton
      icon={FLASH_ICONS[flashMode]}
      label={`Flash ${flashMode}`}
      variant={flashMode === 'off' ? 'surface' : 'primary'}
      onPress={onPress}
    />
  );
}
