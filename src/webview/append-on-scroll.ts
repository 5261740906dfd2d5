const PRELOADED_SCREEN_COUNT = 6;

/** Appends `nodes` as the reader nears the end, since laying out megabytes of text takes seconds. */
export function appendOnScroll(
  scroller: HTMLElement,
  parent: HTMLElement,
  nodes: Iterator<Node>,
): void {
  function appendNodes() {
    while (
      scroller.scrollHeight - scroller.scrollTop <=
      scroller.clientHeight * PRELOADED_SCREEN_COUNT
    ) {
      const next = nodes.next();
      if (next.done) return;
      parent.append(next.value);
    }
  }

  scroller.addEventListener('scroll', appendNodes, { passive: true });
  appendNodes();
}
