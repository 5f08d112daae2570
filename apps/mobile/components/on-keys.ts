/** Props that make a Pressable answer further keys in a browser. A phone ignores them. */
export const onKeys = (actions: Record<string, () => void>): object => ({
  onKeyDown(event: KeyboardEvent): void {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  },
});
