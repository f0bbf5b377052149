import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAND_TYPE_LABELS, LAND_TYPES, PLACE_KIND_LABELS, PLACE_KINDS } from '../../lib/placeFacts';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ModalSheet } from '../common/ModalSheet';
import { Column, Row } from '../common/Stack';
import { ClusterPin, PlacePin } from '../places/PlacePin';

const TIPS: { icon: IconName; text: string }[] = [
  {
    icon: 'magnify',
    text: 'Search by name, or pick an activity or a type of land, to see places.',
  },
  { icon: 'gesture-tap', text: 'Tap a pin for a preview, or a number to zoom in.' },
  {
    icon: 'heart-outline',
    text: 'Places you save or open stay on your phone, even with no signal.',
  },
  { icon: 'phone-alert-outline', text: 'In an emergency, tap SOS and then hold to dial 911.' },
];

function LegendEntry({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Row gap="sm" style={styles.entry}>
      {children}
      <AppText variant="detail" style={styles.text}>
        {label}
      </AppText>
    </Row>
  );
}

function MapLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <AppText role="heading" variant="detailStrong">
        Places
      </AppText>
      <Row isWrapping>
        {PLACE_KINDS.map((kind) => (
          <LegendEntry key={kind} label={PLACE_KIND_LABELS[kind]}>
            <PlacePin kind={kind} />
          </LegendEntry>
        ))}
        <LegendEntry label="Several places">
          <ClusterPin placeCount={7} />
        </LegendEntry>
      </Row>
      <AppText role="heading" variant="detailStrong">
        Land
      </AppText>
      <Row isWrapping>
        {LAND_TYPES.map((landType) => (
          <LegendEntry key={landType} label={LAND_TYPE_LABELS[landType].singular}>
            <View style={[styles.swatch, { backgroundColor: colors.landType[landType] }]} />
          </LegendEntry>
        ))}
      </Row>
    </Card>
  );
}

export function MapHelpButton({ isFloating }: { isFloating: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const closeHelp = (): void => setIsVisible(false);
  return (
    <>
      <IconButton
        icon="help"
        label="Map help"
        variant={isFloating ? 'floating' : 'surface'}
        onPress={() => setIsVisible(true)}
      />
      <ModalSheet isVisible={isVisible} title="How the map works" onClose={closeHelp}>
        {TIPS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} size={24} color="secondary" />
            <Column isFlexible>
              <AppText variant="detail">{text}</AppText>
            </Column>
          </Row>
        ))}
        <MapLegend />
        <Button label="Got it" onPress={closeHelp} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { minWidth: '50%', paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
