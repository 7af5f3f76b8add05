export interface PushGateway {
  /** Makes `token`, which identifies one installation of the app, a device of `userId`. */
  register(token: string, userId: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}
