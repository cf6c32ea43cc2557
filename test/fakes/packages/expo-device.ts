export const modelName = "iPhone 16";
export const osName = "iOS";

export const system = { bootTime: 0 };

export const getUptimeAsync = async () => Date.now() - system.bootTime;
