/** A critically damped spring that settles in about 200 ms. */
export const ROW_SPRING = {
    mass: 0.5,
    stiffness: 800,
    damping: 40,
    energyThreshold: 1e-5,
    overshootClamping: true,
};
