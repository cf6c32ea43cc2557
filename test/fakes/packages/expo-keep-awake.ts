export const keptAwake = new Set();

export const activateKeepAwakeAsync = async (tag) => void keptAwake.add(tag);
export const deactivateKeepAwake = async (tag) => void keptAwake.delete(tag);
