import noop from 'lodash/noop';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { Column } from './Layout';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Hides `children` from screen readers while an `OverlayPortal` covers them. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  return (
    <Column
      fill
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    >
      <SetOverlayCountContext value={setOverlayCount}>{children}</SetOverlayCountContext>
    </Column>
  );
}

/** Renders a dialog or a sheet above every screen. */
export function OverlayPortal({ children }: { children: ReactNode }) {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  // The portal is outside the screen's keyboard-avoiding view.
  useEffect(() => Keyboard.dismiss(), []);

  return <Portal>{children}</Portal>;
}
