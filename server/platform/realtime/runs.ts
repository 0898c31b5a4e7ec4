/** Puts steps off, to take them in one run. With a system call between each two, they would all find the CPU's caches cold. */
export function createRun(schedule: (run: () => void) => void): (step: () => void) => void {
  const steps: (() => void)[] = [];
  return (step) => {
    if (steps.push(step) === 1) schedule(() => steps.splice(0).forEach((each) => each()));
  };
}
