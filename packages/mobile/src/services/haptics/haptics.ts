export type Haptics = {
  playTap: () => void;
  playCompletion: () => void;
};
