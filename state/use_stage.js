import { useState } from 'react';

// Two frames at 60 Hz.
const PAINT_DELAY_MS = 32;

/** The stage of a long task. `onStage` waits for it to be drawn, since the work blocks that. */
export function useStage(stages) {
    const [stage, setStage] = useState(stages[0]);

    function onStage(nextStage) {
        setStage(nextStage);
        return new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
    }

    return { stage, onStage };
}
