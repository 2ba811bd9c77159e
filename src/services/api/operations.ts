import type { operations } from './schema';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

export type RequestBody<Name extends keyof operations> = JsonContent<
  operations[Name]['requestBody']
>;

export type ResponseBody<Name extends keyof operations> = operations[Name]['responses'] extends {
  200: infer Response;
}
  ? JsonContent<Response>
  : undefined;

export type Notation = Required<NonNullable<operations['convert']['parameters']['query']>>;
