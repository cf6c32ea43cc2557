export const hardware = { id: "first-phone" };

export const getAndroidId = () => hardware.id;
export const getIosIdForVendorAsync = async () => hardware.id;
