/** What a function that runs in a worker or a web view can ask of the app. */
export interface Job {
  signal: AbortSignal;
  report(fraction: number): void;
  /** Lets a cancellation arrive in the middle of long work, and throws if one has. */
  checkpoint(): Promise<void>;
  /** The bytes of a file in the app's file store. A read that `signal` stops resumes at the next call. */
  readFile(name: string, signal?: AbortSignal): Promise<Uint8Array>;
}

/** Inputs and outputs are JSON, which may hold a `Uint8Array` anywhere. */
export type JobTable = Record<string, (input: never, job: Job) => Promise<unknown>>;

export interface CallOptions {
  /** Cancels the call, which then rejects at once with an error named "AbortError". */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Reports how much of a large file has been sent to a web view. */
  onTransfer?: (fraction: number) => void;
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

/** The app's end of the channel to a worker or a web view. */
export interface HostChannel extends Channel {
  /** The most bytes of a file that one message carries. */
  sliceBytes: number;
  /** Ends the host, which is then reported as lost. */
  terminate(): void;
}

export interface FileSlice {
  bytes: Uint8Array;
  fileSize: number;
}

export type JobOutcome = { output: unknown } | { error: { name: string; message: string } };

export interface HostSide {
  run(id: number, name: string, input: unknown): Promise<JobOutcome>;
  cancel(id: number): void;
  ping(): null;
}

export interface AppSide {
  report(id: number, fraction: number): void;
  /** Null if there is no such file. */
  readSlice(id: number, name: string, offset: number): Promise<FileSlice | null>;
  /** Runs one of the jobs that the app offers to this host. */
  runAppJob(name: string, input: unknown): Promise<unknown> | undefined;
}

/** What crosses to or from a web view: each slice of a message's bytes, and then the message. */
export type Frame = { size: number; offset: number; base64: string } | { json: string };
