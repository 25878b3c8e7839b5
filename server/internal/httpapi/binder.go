package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"

	"wardline/server/internal/model"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/go-playground/mold/v4/modifiers"
	"github.com/labstack/echo/v4"
)

const maxBodyBytes = 64 << 10

// textNormalizer applies the `mod` tags of the generated input types.
var textNormalizer = modifiers.New()

var errMalformedBody = model.NewError(model.CodeInvalidInput, "the request body is not a JSON object in UTF-8 with unique field names")

// jsonBinder decodes a request body strictly: it refuses invalid UTF-8 and duplicate or unknown fields,
// and names the field at fault.
type jsonBinder struct{}

func (jsonBinder) Bind(target any, c echo.Context) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Response().Writer, c.Request().Body, maxBodyBytes))
	if errors.As(err, new(*http.MaxBytesError)) {
		return model.NewError(model.CodeBodyTooLarge, "the request body exceeds %d bytes", maxBodyBytes)
	}
	if err != nil {
		return model.NewError(model.CodeInvalidInput, "the request body is incomplete")
	}
	if jsontext.Value(body).Kind() != '{' {
		return errMalformedBody // Unmarshal would accept null as an empty object.
	}
	if err := json.Unmarshal(body, target, json.RejectUnknownMembers(true)); err != nil {
		return convertDecodeError(err)
	}
	return textNormalizer.Struct(c.Request().Context(), target)
}

func convertDecodeError(err error) error {
	semanticError, isSemantic := errors.AsType[*json.SemanticError](err)
	if !isSemantic || semanticError.JSONPointer == "" {
		return errMalformedBody
	}
	field := formatFieldPath(semanticError.JSONPointer)
	if errors.Is(err, json.ErrUnknownName) {
		return model.NewFieldError(field, "is not a known field")
	}
	return model.NewFieldError(field, "has the wrong type or format")
}

// formatFieldPath turns "/units/0/openBeds" into "units[0].openBeds".
func formatFieldPath(pointer jsontext.Pointer) string {
	var path strings.Builder
	for token := range pointer.Tokens() {
		if _, err := strconv.Atoi(token); err == nil {
			path.WriteString("[" + token + "]")
		} else {
			path.WriteString("." + token)
		}
	}
	return strings.TrimPrefix(path.String(), ".")
}
