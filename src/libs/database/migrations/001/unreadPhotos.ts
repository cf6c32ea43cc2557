export default `
  -- Lets a launch find the photos that still wait for text recognition without reading every attachment.
  CREATE INDEX unread_photos ON records (type, data ->> 'createdAt', data ->> 'fileKey', id)
    WHERE type = 'attachments' AND data ->> 'kind' = 'photo' AND data ->> 'ocrText' IS NULL;
`;
