/** Runs in the page: enlarges text as a phone's 200% setting does, up to the app's own ceiling. */
export const doubleText = () => {
    const texts = [
        ...document.querySelectorAll('[dir="auto"]:not([data-doubled]), input:not([data-doubled])'),
    ];
    const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, index) => {
        // Icons, and the parts of Play that opt out of scaling, keep their size on a phone too.
        if (
            text.closest('[aria-hidden="true"]') === text ||
            text.closest(
                '[data-testid="run-feedback"], [data-testid="timeline"], [data-testid="shadow-track"]',
            )
        )
            return;
        text.dataset.doubled = 'yes';
        text.style.lineHeight = 'normal';
        text.style.fontSize = `${Math.max(sizes[index], Math.min(48, 2 * sizes[index]))}px`;
    });
};

/**
 * Runs in the page: text that is cut off or lies over other text, controls too small for a thumb, and
 * words that break inside `wholeIn`. A table's are short enough to stay whole in any look.
 */
export const layoutFaults = (wholeIn = '[role="table"]') => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    const isShown = (element) =>
        element.checkVisibility() &&
        !element.closest('[data-testid="stats-locked"] [aria-hidden="true"]');
    const scrollerOf = (element) => {
        let parent = element.parentElement;
        while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflow))
            parent = parent.parentElement;
        return parent;
    };
    const faults = [];
    const lines = [];

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const { data: text, parentElement: element } = walker.currentNode;
        if (
            !/[\p{L}\d]/u.test(text) ||
            !isShown(element) ||
            element.closest('textarea, body > [role="alert"], [data-testid="timeline-strip"]')
        )
            continue;
        const range = document.createRange();
        range.selectNode(walker.currentNode);
        for (const { left, right, top, bottom, height } of range.getClientRects()) {
            // A line's box is taller than its letters.
            const line = {
                text,
                left: left + 1,
                right: right - 1,
                top: top + height / 5,
                bottom: bottom - height / 5,
                scroller: scrollerOf(element),
            };
            lines.push(line);
            const canScroll = { x: false, y: false };
            for (let parent = element; parent; parent = parent.parentElement) {
                const { overflowX, overflowY } = getComputedStyle(parent);
                canScroll.x ||= /auto|scroll/.test(overflowX);
                canScroll.y ||= /auto|scroll/.test(overflowY);
                const box = parent.getBoundingClientRect();
                const isCutAcross =
                    !canScroll.x &&
                    overflowX === 'hidden' &&
                    (line.left < box.left || line.right > box.right + 4);
                const isCutDown =
                    !canScroll.y &&
                    overflowY === 'hidden' &&
                    (line.top < box.top || line.bottom > box.bottom);
                if (isCutAcross || isCutDown) faults.push(`cut off: ${text}`);
            }
        }
    }
    lines.forEach((a, index) => {
        for (const b of lines.slice(index + 1)) {
            const doesOverlap =
                a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
            if (doesOverlap && a.scroller === b.scroller)
                faults.push(`overlap: ${a.text} / ${b.text}`);
        }
    });
    for (const cell of root.querySelectorAll(`${wholeIn} [dir="auto"]`)) {
        const node = cell.firstChild;
        for (const { 0: word, index } of node?.data?.matchAll(
            /[\p{sc=Latin}\p{sc=Cyrillic}\d]+/gu,
        ) ?? []) {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
        }
    }
    for (const control of root.querySelectorAll(
        'button, input, [role="button"], [role="radio"], [role="slider"]',
    )) {
        const { offsetWidth: width, offsetHeight: height } = control;
        if (isShown(control) && Math.min(width, height) < 44)
            faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
    }
    return [...new Set(faults)];
};
