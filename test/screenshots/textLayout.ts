import type { Page } from '@playwright/test';

/** Runs in the page. Returns each rendered word with the boxes that it occupies. */
function measureWords() {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const words = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement.closest('[aria-hidden=true], [inert]')) {
      continue;
    }
    // Truncated text, a carousel and the map clip their content on purpose.
    let mayOverflow =
      getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    for (
      let parent = node.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      mayOverflow ||=
        parent.dataset.testid === 'map' ||
        getComputedStyle(parent).overflowX === 'auto';
    }
    // A line may break after a hyphen, a dash or a slash.
    for (const match of node.textContent.matchAll(/[^\s/–-]+/g)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const boxes = [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .map(({ top, left, right }) => ({ top, left, right }));
      words.push({ text: match[0], boxes, mayOverflow });
    }
  }
  return words;
}

/** Describes each word that wraps mid-word or extends past the viewport's left or right edge. */
export async function findTextLayoutProblems(page: Page) {
  const { width } = page.viewportSize();
  const words = await page.evaluate(measureWords);
  return words.flatMap(({ text, boxes, mayOverflow }) => {
    // Email and web addresses can be wider than any line.
    const isAddress = /@|\w\.\w/.test(text);
    if (!isAddress && boxes.some(({ top }) => top !== boxes[0].top)) {
      return `"${text}" wraps mid-word`;
    }
    if (!mayOverflow && boxes.some(box => box.left < 0 || box.right > width)) {
      return `"${text}" extends past the viewport`;
    }
    return [];
  });
}
