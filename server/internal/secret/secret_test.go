package secret_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardline/server/internal/secret"
)

func TestCodesOmitEasilyMisreadCharacters(t *testing.T) {
	assert.Regexp(t, `^[A-HJKMNP-Z2-9]{1000}$`, secret.GenerateCode(secret.UnambiguousAlphabet, 1000))
}
