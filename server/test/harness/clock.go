package harness

import (
	"sync/atomic"
	"time"

	"wardline/server/internal/model"
)

// Clock runs with the system clock and can be advanced.
type Clock struct {
	offsetNanoseconds atomic.Int64
}

func (c *Clock) Now() time.Time {
	return model.ReadSystemClock().Add(time.Duration(c.offsetNanoseconds.Load()))
}

func (c *Clock) Advance(duration time.Duration) { c.offsetNanoseconds.Add(int64(duration)) }
