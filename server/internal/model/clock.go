package model

import "time"

// Clock returns the current time. Services receive one so that tests can advance it.
type Clock func() time.Time

// ReadSystemClock truncates to milliseconds so that a time survives a round trip through JavaScript.
func ReadSystemClock() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
