/** Every problem found in the content directory, each as `file: field: message`. */
export class ContentError extends Error {
  constructor(problems) {
    super(problems.map(({ file, field, message }) => `${file}: ${field}: ${message}`).join("\n"));
    this.name = "ContentError";
    this.problems = problems;
  }
}
