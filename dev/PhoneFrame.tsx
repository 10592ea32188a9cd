import { memo, useCallback, useState, type ReactElement } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Metrics,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { App } from '../src/App';
import { SystemOverlay } from './system/SystemOverlay';
import { useOutputs, usePhoneState, useSession, useSimulator } from './useSimulator';

const MemoizedApp = memo(App);

/** The stylesheet sets the size of the simulated screen and its safe-area insets. */
function measureScreen(screen: HTMLElement): Metrics {
  const getInset = (side: string): number =>
    parseFloat(getComputedStyle(screen).getPropertyValue(`--inset-${side}`));
  return {
    frame: { x: 0, y: 0, width: screen.clientWidth, height: screen.clientHeight },
    insets: { top: getInset('top'), bottom: getInset('bottom'), left: 0, right: 0 },
  };
}

export function PhoneFrame(): ReactElement {
  const simulator = useSimulator();
  const pose = useStore(simulator.scene, scene => scene.pose);
  const { request } = useStore(simulator.permissionPrompt);
  const { process, services, launchCount, hasScreen } = useSession();
  const { isTorchOn } = useOutputs();
  const [{ isForeground }] = usePhoneState();
  const [metrics, setMetrics] = useState<Metrics | null>(null);

  const observeScreen = useCallback((screen: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setMetrics(measureScreen(screen)));
    observer.observe(screen);
    return () => observer.disconnect();
  }, []);

  return (
    <main className="phone" aria-label="Lapwing" data-pose={pose} data-torch={isTorchOn}>
      <div ref={observeScreen} className="phone-screen" inert={!isForeground || request !== null}>
        {metrics && hasScreen && process.isAlive() && (
          <SafeAreaFrameContext value={metrics.frame}>
            <SafeAreaInsetsContext value={metrics.insets}>
              <MemoizedApp key={launchCount} services={services} />
            </SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        )}
      </div>
      <SystemOverlay />
    </main>
  );
}
