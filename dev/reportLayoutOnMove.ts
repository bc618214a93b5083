/**
 * Makes `onLayout` fire when a sibling is added or removed, as on a phone. React Native Web reports
 * only resizes, which leaves a `FlatList` with stale offsets and can make it render every row.
 */
export function reportLayoutOnMove(): void {
  globalThis.ResizeObserver = class extends ResizeObserver {
    private readonly targets = new Set<Element>();
    private readonly siblingObserver = new MutationObserver((records) => {
      for (const target of this.targets) {
        if (!records.some((record) => record.target === target.parentNode)) continue;
        // A new observation always reports once.
        super.unobserve(target);
        super.observe(target);
      }
    });

    override observe(target: Element): void {
      super.observe(target);
      this.targets.add(target);
      if (target.parentNode) this.siblingObserver.observe(target.parentNode, { childList: true });
    }

    override unobserve(target: Element): void {
      super.unobserve(target);
      this.targets.delete(target);
    }

    override disconnect(): void {
      super.disconnect();
      this.targets.clear();
      this.siblingObserver.disconnect();
    }
  };
}
