/** Numbers from 0 up to 1 that repeat for a seed (Park and Miller's generator). */
export function seededRandom(seed: number): () => number {
    const modulus = 2 ** 31 - 1;
    let state = ((seed + 1) * 1_103_515) % modulus;
    return () => {
        state = (state * 48_271) % modulus;
        return (state - 1) / (modulus - 1);
    };
}
