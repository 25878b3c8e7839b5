package account

import (
	"context"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wardline/server/internal/model"
)

func TestSaturatedHasherReportsUnavailableInsteadOfMismatch(t *testing.T) {
	hasher := NewHasher(bcrypt.MinCost)
	storedHash, err := hasher.Hash(t.Context(), "correct password")
	require.NoError(t, err)
	require.True(t, hasher.semaphore.TryAcquire(int64(runtime.GOMAXPROCS(0))))

	for name, hash := range map[string]string{"existing account": storedHash, "unknown account": ""} {
		t.Run(name, func(t *testing.T) {
			ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
			defer cancel()

			err := hasher.Verify(ctx, hash, "wrong password", errInvalidCredentials)

			assert.True(t, model.HasCode(err, model.CodeUnavailable), err)
		})
	}
}
