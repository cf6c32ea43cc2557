// A picture here is the text "picture 4000x3000 the words in it".
import { File, phoneFile } from "./expo-file-system";

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate(uri) {
    let resized;
    return {
      release() {},
      resize(size) {
        resized = size;
        return this;
      },
      async renderAsync() {
        const match = /^picture (\d+)x(\d+)(.*)/s.exec(Buffer.from(await new File(uri).bytes()).toString());
        if (!match) throw new Error("Could not load the image");
        const { width, height } = resized ?? { width: Number(match[1]), height: Number(match[2]) };
        const saveAsync = async () => ({ uri: phoneFile("saved.jpg", `picture ${width}x${height}${match[3]}`) });
        return { width, height, saveAsync, release() {} };
      },
    };
  },
};
