import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SCREEN_SIZES, useDeviceStore } from './deviceStore';
import { useSystemEventStore } from './systemEvents';

function useScreenSize(): (typeof SCREEN_SIZES)[keyof typeof SCREEN_SIZES] {
  return useDeviceStore(({ screenSize }) => SCREEN_SIZES[screenSize]);
}

/** Sizes the simulated screen and provides its frame and insets, as `SafeAreaProvider` would. */
export function PhoneSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height, topInset, bottomInset, cornerRadius } = useScreenSize();
  const [frame, setFrame] = useState({ x: 0, y: 0, width, height });
  const insets = useMemo(
    () => ({ top: topInset, bottom: bottomInset, left: 0, right: 0 }),
    [topInset, bottomInset],
  );

  useLayoutEffect(() => {
    document.body.style.setProperty('--screen-width', `${width}px`);
    document.body.style.setProperty('--screen-height', `${height}px`);
    document.body.style.setProperty('--screen-radius', `${cornerRadius}px`);
  }, [width, height, cornerRadius]);

  return (
    <View style={styles.screen} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

export function SystemBars(): ReactElement {
  const { topInset, bottomInset } = useScreenSize();
  const isOffline = useDeviceStore((state) => state.isOffline);
  const { events } = useSystemEventStore();
  const latestEvent = events.at(-1);
  return (
    <div aria-hidden>
      <div className="status-bar" style={{ height: topInset }}>
        <span>9:41</span>
        <span>
          <MaterialDesignIcons name={isOffline ? 'signal-off' : 'signal'} size={16} color="white" />{' '}
          <MaterialDesignIcons name="battery" size={16} color="white" />
        </span>
      </div>
      {bottomInset > 0 && <div className="home-indicator" />}
      {latestEvent && (
        <div key={events.length} className="system-banner" data-text={latestEvent.text} />
      )}
    </div>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
