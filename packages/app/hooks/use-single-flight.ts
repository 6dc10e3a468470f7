import { useRef, useState } from "react";

type SingleFlight<Name> = {
  busyWith?: Name;
  run(name: Name, task: () => Promise<void>): void;
};

/** Runs one slow task at a time, and drops any that is started meanwhile. */
export function useSingleFlight<Name extends string>(): SingleFlight<Name> {
  const isRunning = useRef(false);
  const [busyWith, setBusyWith] = useState<Name>();
  return {
    busyWith,
    run: (name, task) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusyWith(name);
      task().finally(() => {
        isRunning.current = false;
        setBusyWith(undefined);
      });
    },
  };
}
