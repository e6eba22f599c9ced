import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { queueOverlay, useOverlayStore } from '@/stores/overlay-store';
import { SecondTapShield } from './second-tap-shield';

const ParentContext = createContext<string | null>(null);

/** iOS never shows a modal that opens beside another, and can freeze if one closes together with one inside it. */
function useTurn(id: string): boolean {
  const parentId = use(ParentContext);
  const holdsAnother = useOverlayStore(({ queue }) => queue.some((turn) => turn.parentId === id));
  const wantsTurn = useIsFocused() || holdsAnother || parentId !== null;
  useLayoutEffect(() => (wantsTurn ? queueOverlay({ id, parentId }) : undefined), [id, parentId, wantsTurn]);
  return useOverlayStore(({ queue }) => queue.find((turn) => turn.parentId === parentId)?.id === id);
}

interface Props {
  label: string;
  ground: ColorName;
  /** The system's Back, Escape, or VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, and keeps its content clear of the notch and the keyboard. */
export function Overlay({ label, ground, onClose, children }: Props): ReactNode {
  const id = useId();
  const { colors } = useTheme();
  // A SafeAreaView can't find its provider from inside a modal.
  const { top, right, bottom, left } = useSafeAreaInsets();
  if (!useTurn(id)) return null;
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors[ground] }}>
        <View
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={{ flex: 1, paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <ParentContext value={id}>{children}</ParentContext>
        </View>
      </KeyboardAvoidingView>
      <SecondTapShield />
    </Modal>
  );
}
