/** What a function that runs in a worker or a web view can ask of the app. */
export interface Job {
  signal: AbortSignal;
  report(fraction: number): void;
  /** Lets a cancellation arrive in the middle of long work, and throws if one has. */
  checkpoint(): Promise<void>;
  /** The bytes of a file in the app's file store. */
  readFile(name: string): Promise<Uint8Array>;
}

/** Inputs and outputs are JSON, which may hold a `Uint8Array` anywhere. */
export type JobTable = Record<string, (input: never, job: Job) => Promise<unknown>>;

export interface CallOptions {
  /** Cancels the call, which then rejects at once with an error named "AbortError". */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Runs a job elsewhere. An error that it throws keeps its name and its message. */
export type Caller<Jobs extends JobTable> = <Name extends keyof Jobs & string>(
  name: Name,
  input: Parameters<Jobs[Name]>[0],
  options?: CallOptions,
) => Promise<Awaited<ReturnType<Jobs[Name]>>>;

export interface Channel {
  post(message: unknown): void;
  on(listener: (message: unknown) => void): void;
}

export type JobOutcome = { output: unknown } | { error: { name: string; message: string } };

export interface HostSide {
  run(id: number, name: string, input: unknown): Promise<JobOutcome>;
  cancel(id: number): void;
}

export interface AppSide {
  report(id: number, fraction: number): void;
  /** Null if there is no such file. */
  readFile(name: string): Promise<Uint8Array | null>;
}

/** What crosses to or from a web view: each slice of a message's bytes, and then the message. */
export type Frame = { size: number; offset: number; base64: string } | { json: string };
