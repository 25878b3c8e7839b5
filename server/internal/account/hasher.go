package account

import (
	"golang.org/x/crypto/bcrypt"
)

const (
	DefaultHashCost = 12
	// MinPasswordLength counts code points. MaxPasswordBytes is bcrypt's input limit.
	MinPasswordLength = 10
	MaxPasswordBytes  = 72
)

// Hasher hashes passwords and reset codes with bcrypt.
type Hasher struct {
	Cost int
}

func (h *Hasher) Hash(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.Cost)
	return string(hash), err
}

// Verify takes as long for an empty hash as for a real one, so its duration does not reveal whether an account exists.
func (h *Hasher) Verify(hash, password string) bool {
	if len(password) > MaxPasswordBytes {
		return false // bcrypt's comparison would ignore the excess bytes.
	}
	if hash == "" {
		_, _ = h.Hash(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
