import { useCallback, useRef } from "react";
import { sizes } from "../../theme/index.js";
import { Scroller } from "../Scroller.js";
import { ScrollToViewContext } from "./Labelled.js";

export function FormScroller({ children }) {
  const scroller = useRef(null);

  const scrollToView = useCallback((view) => {
    // A form also focuses a field that has left the screen, whose view is null.
    view?.measureLayout(scroller.current.getInnerViewRef(), (_left, top) =>
      scroller.current.scrollTo({ y: top - sizes.gutter }),
    );
  }, []);

  return (
    <Scroller ref={scroller} canRefresh={false}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </Scroller>
  );
}
