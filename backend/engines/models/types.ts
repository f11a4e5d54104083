export interface ModelSpec {
  /** The name on the hub. Its files live in `MODEL_DIR/<repo>/`. */
  repo: string;
  /** The hub is asked about one model of a family, and its answer stands for the rest. */
  family: string;
  /** The model that is asked about for the family, where that is not this one. */
  askedAbout?: string;
  files: string[];
  licence: string;
}

export interface ModelStore {
  /** The model's folder, if all its files are there. Asks the hub nothing. */
  onDisk(model: ModelSpec): string | undefined;
  /** Whether the model is on disk or can be downloaded. Starts no download. */
  inReach(model: ModelSpec): Promise<boolean>;
  /**
   * The model's folder. Starts a download if needed and then throws `preparing`; throws
   * `model_unavailable` when the model is out of reach or failed its check.
   */
  open(model: ModelSpec): Promise<string>;
  /** Like `open`, but waits for the download. */
  fetch(model: ModelSpec): Promise<string>;
  /** Call when an engine cannot load the files: damaged ones are downloaded again. */
  reportDamage(model: ModelSpec, symptom?: string): Promise<void>;
  /** Puts a model that failed its check out of reach for a day, or until a restart. */
  reject(model: ModelSpec, reason: string): void;
  close(): void;
}

/** One line of `models check`. */
export interface EngineCheck {
  engine: string;
  state: 'passed' | 'failed' | 'not downloaded' | 'unavailable';
  detail?: string;
}

/** What the `models` commands and a shutdown ask of every job's engines. */
export interface ManagedEngines {
  fetchModels(languages: string[]): Promise<void>;
  check(): Promise<EngineCheck[]>;
  close(): Promise<void>;
}
