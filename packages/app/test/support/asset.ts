// What Metro makes of an imported asset.
export default 1;
