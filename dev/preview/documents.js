const addressOf = (content, type) => URL.createObjectURL(new Blob([content], { type }));

export const documents = {
  /** Opens the page in a new tab, where the browser can print it or save it as a PDF. */
  async sharePdf({ html }) {
    open(addressOf(html, "text/html"));
  },

  async shareFile({ bytes, name, mimeType }) {
    Object.assign(document.createElement("a"), {
      href: addressOf(bytes, mimeType),
      download: name,
    }).click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, formPart: file });
      };
      input.click();
    }),

  forgetShared() {},
};
