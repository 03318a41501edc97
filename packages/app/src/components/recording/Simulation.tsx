// The simulated ski exists only in the web build.
export const SimulationOffer = () => null;
export const SimulationNotice = () => null;
