/** Runs in the page: the texts that stick out of a box around them, other than one that scrolls. */
export function spiltTexts() {
  const slack = 4;
  const sticksOut = (text, box) => {
    const [inner, outer] = [text.getBoundingClientRect(), box.getBoundingClientRect()];
    return inner.right > outer.right + slack || inner.left < outer.left - slack || inner.height > outer.height + slack;
  };
  const scrolls = (box) => /auto|scroll/.test(getComputedStyle(box).overflow);

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter((text) => {
      for (let box = text.parentElement; box && !scrolls(box); box = box.parentElement)
        if (box.clientHeight > 0 && sticksOut(text, box)) return true;
      return false;
    })
    .map((text) => text.textContent);
}
