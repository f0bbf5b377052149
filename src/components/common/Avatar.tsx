import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/appServices';
import { createStyleHook } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { resolveServerUrl } from '../../utils/url';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size: number;
}

/** A round portrait over the name's initial, which stays visible until the photo loads. */
export function Avatar({ name, photoUrl, size }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant="heading"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
      {photoUrl ? (
        <Image
          source={{ uri: resolveServerUrl(apiUrl, photoUrl) }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
