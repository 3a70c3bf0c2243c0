import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useCloseOnBlur } from '../navigation';
import { BottomSheet } from './BottomSheet';

const DISMISS_EVENT_TIMEOUT_MS = 500;

interface SheetOptions<Result> {
  title: string;
  /** Shows `title` with a close button. By default the content has its own heading. */
  hasHeader?: boolean;
  renderContent: (close: (result?: Result) => void) => ReactNode;
}

/**
 * Resolves with the value passed to `close`, or undefined when the sheet is dismissed. It resolves
 * only after the sheet has left the screen, because iOS cannot present anything until then.
 */
type ShowSheet = <Result>(options: SheetOptions<Result>) => Promise<Result | undefined>;

interface SheetRequest {
  title: string;
  hasHeader: boolean;
  content: ReactNode;
  phase: 'open' | 'closing' | 'hidden';
  finish: () => void;
}

const SheetContext = createContext<ShowSheet | null>(null);

export function useSheet(): ShowSheet {
  const showSheet = use(SheetContext);
  if (!showSheet) throw new Error('useSheet requires a SheetHost ancestor');
  return showSheet;
}

/** Wraps each route, so that iOS presents a sheet from that route's own view controller. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const closeRef = useRef<(() => void) | null>(null);

  const showSheet = useCallback<ShowSheet>(<Result,>(options: SheetOptions<Result>) => {
    // A second tap before the first sheet has appeared counts as dismissed.
    if (closeRef.current) return Promise.resolve(undefined);
    Keyboard.dismiss();
    return new Promise<Result | undefined>((resolve) => {
      let outcome: { result: Result | undefined } | undefined;
      const close = (result?: Result): void => {
        if (outcome) return;
        outcome = { result };
        setRequest((current) => current && { ...current, phase: 'closing' });
      };
      closeRef.current = close;
      setRequest({
        title: options.title,
        hasHeader: options.hasHeader ?? false,
        content: options.renderContent(close),
        phase: 'open',
        finish() {
          closeRef.current = null;
          setRequest(null);
          resolve(outcome?.result);
        },
      });
    });
  }, []);

  // Only iOS dismisses asynchronously and reports it through `onDismiss`. That event may not come
  // when the navigator has already dismissed the sheet, which would block every later sheet.
  useEffect(() => {
    if (request?.phase !== 'hidden') return;
    if (Platform.OS !== 'ios') return request.finish();
    const timeout = setTimeout(request.finish, DISMISS_EVENT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [request]);

  const dismissSheet = useCallback(() => closeRef.current?.(), []);
  useCloseOnBlur(dismissSheet);

  return (
    <SheetContext value={showSheet}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={request.title}
          visible={request.phase !== 'hidden'}
          onRequestClose={dismissSheet}
          onDismiss={Platform.OS === 'ios' ? request.finish : undefined}
        >
          <GestureHandlerRootView style={styles.root}>
            <BottomSheet
              title={request.title}
              hasHeader={request.hasHeader}
              isOpen={request.phase === 'open'}
              onClose={dismissSheet}
              onHidden={() => setRequest((current) => current && { ...current, phase: 'hidden' })}
            >
              {request.content}
            </BottomSheet>
          </GestureHandlerRootView>
        </Modal>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
