export interface PushGateway {
  send(userId: string, message: { title: string; body: string }): Promise<void>;
}
