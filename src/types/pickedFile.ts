export type PickedFile = Pick<Blob, "size" | "text">;
