import type { Account, ServerState } from './state';
import { ApiError } from '../../src/api/errors';
import type { paths } from '../../src/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;
type RequestBody<Operation> = Operation extends { requestBody: infer Body }
  ? JsonContent<Body>
  : void;
type ResponseBody<Operation> = Operation extends { responses: { 200: infer Success } }
  ? JsonContent<Success>
  : void;
type PathParams<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : unknown;

interface RouteContext<Path, Operation> {
  state: ServerState;
  /** The caller. Reading it answers 401 if the token is missing or revoked. */
  readonly account: Account;
  request: Request;
  params: PathParams<Path>;
  query: URLSearchParams;
  body: RequestBody<Operation>;
}

interface Route {
  method: string;
  pathPattern: RegExp;
  handleRequest(state: ServerState, request: Request): Promise<Response>;
}

/** The OpenAPI schema types `handler`. It returns the JSON body, nothing for 204, or a Response. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handler: (
    context: RouteContext<Path, paths[Path][RouteMethod]>,
  ) => Promise<ResponseBody<paths[Path][RouteMethod]> | Response>,
): Route {
  const pathPattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return {
    method: method.toUpperCase(),
    pathPattern,
    async handleRequest(state, request) {
      const url = new URL(request.url);
      const hasJsonBody = request.headers.get('Content-Type') === 'application/json';
      const result = await handler({
        state,
        get account() {
          return requireAccount(state, request);
        },
        request,
        params: pathPattern.exec(url.pathname)?.groups as PathParams<Path>,
        query: url.searchParams,
        body: hasJsonBody ? await request.json() : undefined,
      });
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    },
  };
}

/** Uses the first matching route, and turns a thrown `ApiError` into an error response. */
export async function dispatchRequest(
  routes: readonly Route[],
  state: ServerState,
  request: Request,
): Promise<Response> {
  const { pathname } = new URL(request.url);
  const route = routes.find(
    ({ method, pathPattern }) => method === request.method && pathPattern.test(pathname),
  );
  try {
    if (!route) throw new ApiError(404, 'not_found', `No route for ${request.method} ${pathname}`);
    return await route.handleRequest(state, request);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return Response.json({ code: error.code, message: error.message }, { status: error.status });
  }
}

export function getBearerToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function requireAccount(state: ServerState, request: Request): Account {
  const account = state.accountsByToken.get(getBearerToken(request));
  if (!account) throw new ApiError(401, 'unauthorized', 'The bearer token is missing or revoked');
  if (state.accountsByEmail.get(account.user.email) !== account) {
    throw new ApiError(401, 'account_deleted', "The bearer token's account was deleted");
  }
  return account;
}
