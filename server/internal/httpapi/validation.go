package httpapi

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode/utf8"

	"wardline/server/internal/account"
	"wardline/server/internal/model"

	"github.com/go-playground/validator/v10"
	"github.com/labstack/echo/v4"
)

// requestValidator applies the `validate` tags of the generated input types.
var requestValidator = newValidator()

var customRules = map[string]validator.Func{
	"enum": func(field validator.FieldLevel) bool {
		value, isEnum := reflect.TypeAssert[interface{ IsValid() bool }](field.Field())
		return isEnum && value.IsValid()
	},
	// PostgreSQL's text type rejects NUL.
	"text": func(field validator.FieldLevel) bool { return !strings.ContainsRune(field.Field().String(), 0) },
	"password": func(field validator.FieldLevel) bool {
		password := field.Field().String()
		return utf8.RuneCountInString(password) >= account.MinPasswordLength && len(password) <= account.MaxPasswordBytes
	},
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(func(patch reflect.Value) any { return patch.FieldByName("Value").Interface() },
		model.Patch[string]{}, model.Patch[model.Outcome]{}, model.Patch[model.DeclineReason]{})
	for tag, rule := range customRules {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

func validateRequest(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		err := requestValidator.Struct(request)
		if fieldErrors, isInvalid := errors.AsType[validator.ValidationErrors](err); isInvalid {
			return nil, convertValidationErrors(fieldErrors)
		}
		if err != nil {
			return nil, err
		}
		return next(c, request)
	}
}

func convertValidationErrors(fieldErrors validator.ValidationErrors) error {
	fields := map[string]string{}
	var messages []string
	for _, fieldError := range fieldErrors {
		// A namespace starts with the request type and "Body" or "Params".
		path := strings.SplitN(fieldError.Namespace(), ".", 3)[2]
		fields[path] = describeProblem(fieldError)
		messages = append(messages, path+" "+fields[path])
	}
	return &model.Error{Code: model.CodeInvalidInput, Message: strings.Join(messages, "; "), Fields: fields}
}

var (
	boundByTag   = map[string]string{"min": "at least", "max": "at most", "len": "exactly"}
	problemByTag = map[string]string{
		"required":   "is required",
		"enum":       "is not one of the allowed values",
		"email":      "is not an e-mail address",
		"text":       "must not contain NUL",
		"unique":     "must not contain duplicates",
		"printascii": "must be printable ASCII",
		"password": fmt.Sprintf("must have at least %d characters and at most %d bytes",
			account.MinPasswordLength, account.MaxPasswordBytes),
	}
)

func describeProblem(fieldError validator.FieldError) string {
	bound, isBound := boundByTag[fieldError.Tag()]
	switch {
	case !isBound:
		return problemByTag[fieldError.Tag()]
	case fieldError.Kind() == reflect.String:
		return fmt.Sprintf("must have %s %s characters", bound, fieldError.Param())
	case fieldError.Kind() == reflect.Slice:
		return fmt.Sprintf("must have %s %s items", bound, fieldError.Param())
	default:
		return fmt.Sprintf("(%v) must be %s %s", fieldError.Value(), bound, fieldError.Param())
	}
}
