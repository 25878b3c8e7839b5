package model

import "encoding/json"

// Patch is a nullable field of a partial update. It tells an omitted field from an explicit null.
type Patch[T any] struct {
	IsSet bool
	Value *T
}

func (p *Patch[T]) UnmarshalJSON(data []byte) error {
	p.IsSet = true
	return json.Unmarshal(data, &p.Value)
}

// ApplyTo returns the field's value after the update.
func (p *Patch[T]) ApplyTo(current *T) *T {
	if p.IsSet {
		return p.Value
	}
	return current
}

func GetOrDefault[T any](pointer *T, defaultValue T) T {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}

// PointsTo reports whether pointer is non-nil and its target equals value.
func PointsTo[T comparable](pointer *T, value T) bool {
	return pointer != nil && *pointer == value
}

// HaveEqualValues reports whether both pointers are nil or their targets are equal.
func HaveEqualValues[T comparable](first, second *T) bool {
	return first == second || (second != nil && PointsTo(first, *second))
}

// OmitEmpty returns nil for an empty string.
func OmitEmpty(text *string) *string {
	if PointsTo(text, "") {
		return nil
	}
	return text
}
