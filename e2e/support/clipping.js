/** Text and controls that reach past the sides of `root`, and amounts that are cut or wrapped. */
export function findClipped(root) {
  const frame = root.getBoundingClientRect();
  const faults = [];
  const overflows = ({ left, right, width }) =>
    width > 0 && (left < frame.left - 1 || right > frame.right + 1);

  for (const control of root.querySelectorAll(
    "button, input, select, [role=radio], [role=checkbox]",
  )) {
    if (overflows(control.getBoundingClientRect())) faults.push(control.outerHTML.slice(0, 120));
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const block = node.parentElement.closest("div, h1, h2, select");
    if (block.tagName === "SELECT" || !block.checkVisibility({ visibilityProperty: true }))
      continue;
    if (node.parentElement.tagName === "STYLE") continue;
    const range = new Range();
    range.selectNode(node);
    const isShortenedOnPurpose = getComputedStyle(block).overflowX !== "visible";
    if (!isShortenedOnPurpose && overflows(range.getBoundingClientRect())) faults.push(node.data);

    const box = block.getBoundingClientRect();
    for (const { index, 0: amount } of node.data.matchAll(/¥[\d,]*\d/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + amount.length);
      const [line, ...more] = range.getClientRects();
      if (more.length > 0 || line.right > box.right + 1 || line.top >= box.bottom)
        faults.push(`${amount} in ${node.data}`);
    }
  }
  return faults;
}
