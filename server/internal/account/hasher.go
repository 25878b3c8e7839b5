package account

import (
	"cmp"
	"context"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"wardline/server/internal/model"
)

const (
	DefaultHashCost = 12
	// MinPasswordLength counts code points. MaxPasswordBytes is bcrypt's input limit.
	MinPasswordLength = 10
	MaxPasswordBytes  = 72
	// hashQueueTimeout leaves a request enough of its own timeout to hash and commit.
	hashQueueTimeout = 3 * time.Second
)

// Hasher hashes passwords and reset codes with bcrypt. It runs one hash per processor at a time,
// because the sign-ins of a burst would otherwise share the processors and all time out together.
type Hasher struct {
	cost      int
	semaphore *semaphore.Weighted
}

func NewHasher(cost int) *Hasher {
	return &Hasher{cost: cost, semaphore: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
}

func (h *Hasher) Hash(ctx context.Context, password string) (string, error) {
	if err := h.acquireSemaphore(ctx); err != nil {
		return "", err
	}
	defer h.semaphore.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// Verify returns mismatchError unless password matches hash. It takes as long for an empty hash as for a real one,
// so its duration does not reveal whether an account exists.
func (h *Hasher) Verify(ctx context.Context, hash, password string, mismatchError error) error {
	if len(password) > MaxPasswordBytes {
		return mismatchError // bcrypt's comparison would ignore the excess bytes.
	}
	if hash == "" {
		_, err := h.Hash(ctx, password)
		return cmp.Or(err, mismatchError)
	}
	if err := h.acquireSemaphore(ctx); err != nil {
		return err
	}
	defer h.semaphore.Release(1)
	if bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) != nil {
		return mismatchError
	}
	return nil
}

func (h *Hasher) acquireSemaphore(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if h.semaphore.Acquire(ctx, 1) != nil {
		return model.NewError(model.CodeUnavailable, "too many password checks are in progress; retry the request")
	}
	return nil
}
