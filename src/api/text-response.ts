/** A response whose body is decoded already. `new Response(text)` would encode it to bytes again. */
export class TextResponse extends Response {
  constructor(
    private readonly bodyText: string,
    status: number,
  ) {
    super(null, { status });
  }

  override async text(): Promise<string> {
    return this.bodyText;
  }

  override async json(): Promise<unknown> {
    return JSON.parse(this.bodyText);
  }
}
