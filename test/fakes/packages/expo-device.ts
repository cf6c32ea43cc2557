export const modelName = "iPhone 16";
export const osName = "iOS";
