// Package secret generates and hashes random codes.
package secret

import (
	"crypto/rand"
	"crypto/sha256"
	"math/big"
)

const (
	// UnambiguousAlphabet omits 0, O, 1, I and L, which are easily misread.
	UnambiguousAlphabet = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
	Digits              = "0123456789"
)

// GenerateCode returns length characters drawn uniformly from alphabet.
func GenerateCode(alphabet string, length int) string {
	code := make([]byte, length)
	for index := range code {
		randomIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet)))) // rand.Reader never fails.
		code[index] = alphabet[randomIndex.Int64()]
	}
	return string(code)
}

// Hash returns the SHA-256 digest of value. It is too fast to protect a password or a short code.
func Hash(value string) []byte {
	digest := sha256.Sum256([]byte(value))
	return digest[:]
}
