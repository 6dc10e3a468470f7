import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { Card } from "./card";

const MARGIN = 8;

type Followed = { group: View | null; hasFocus: () => boolean };
type Scroller = { follow: (followed: Followed) => void; keepInView: () => void };
type Reveal = (hasFocus: () => boolean) => void;

const ScrollerContext = createContext<Scroller | undefined>(undefined);
const GroupContext = createContext<Reveal>(() => undefined);

/** Called by an input when it gains focus. */
export function useRevealGroup(): Reveal {
  return useContext(GroupContext);
}

/** A form's body. It keeps the group being typed in on screen, until the user scrolls away. */
export function FormScroll({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<Followed>(null);
  const viewport = useRef({ top: 0, height: 0, contentHeight: 0 });
  const [minHeight, setMinHeight] = useState(0);

  const scroller = useRef<Scroller>({
    follow: (next) => {
      followed.current = next;
      scroller.keepInView();
    },
    keepInView: () => {
      if (!content.current || !followed.current?.hasFocus()) return;
      followed.current.group?.measureLayout(content.current, (_left, top, _width, height) => {
        const showsBottom = top + height + MARGIN - viewport.current.height;
        const y = Math.min(top - MARGIN, Math.max(viewport.current.top, showsBottom));
        scrollView.current?.scrollTo({ y, animated: false });
      });
    },
  }).current;

  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    viewport.current.height = nativeEvent.layout.height;
    scroller.keepInView();
  };

  // Were a tap to shorten a form that is scrolled to its end, the next would hit another control.
  const holdPlace = (): false => {
    const { top, height, contentHeight } = viewport.current;
    setMinHeight(Math.min(top + height, contentHeight));
    return false;
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      // As a flex box, it would make a browser lay the whole form out twice at each change.
      contentContainerClassName="web:block"
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScrollBeginDrag={() => {
        followed.current = null;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
        viewport.current.contentHeight = nativeEvent.contentSize.height;
      }}
    >
      <View
        ref={content}
        collapsable={false}
        className="gap-4 px-4 pt-2 pb-4"
        style={{ minHeight }}
        onStartShouldSetResponderCapture={holdPlace}
      >
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

// With a transform, a browser moves a group that is pushed down without painting it again.
const STACKED = "gap-2 web:[transform:translate(0)]";

type FieldGroupProps = { isCard?: boolean; className?: string; children: ReactNode };

/** An input with what belongs beside it: its error, chips or suggestions. */
export function FieldGroup({ isCard, className = STACKED, children }: FieldGroupProps): ReactNode {
  const Frame = isCard ? Card : View;
  const scroller = useContext(ScrollerContext);
  const group = useRef<View>(null);
  const reveal = useCallback<Reveal>(
    (hasFocus) => scroller?.follow({ group: group.current, hasFocus }),
    [scroller],
  );
  return (
    <Frame ref={group} collapsable={false} onLayout={scroller?.keepInView} className={className}>
      <GroupContext value={reveal}>{children}</GroupContext>
    </Frame>
  );
}
