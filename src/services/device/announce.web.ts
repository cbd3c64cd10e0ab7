const region = document.body.appendChild(document.createElement("div"));
region.role = "status";
region.className = "sr-only";

/** A new node is read out even where its words are the same as the last. */
export const announce = (message: string): void => region.replaceChildren(message);
