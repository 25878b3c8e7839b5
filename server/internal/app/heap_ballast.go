package app

const heapBallastBytes = 16 << 20

// AllocateHeapBallast raises the minimum heap size for as long as the caller keeps the result alive.
// With Go's minimum of 4 MB, an instance with few sockets collects garbage every few searches.
// A higher GOGC would prevent that too, but would multiply the memory of every socket.
func AllocateHeapBallast() []byte { return make([]byte, heapBallastBytes) }
