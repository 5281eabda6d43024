export const CURRENCIES = ['৳', '₹', 'Rs', '$', '€', '£', 'RM', '₦', '₱', '¥']
